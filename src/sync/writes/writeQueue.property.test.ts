import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { advanceTime } from '@tests/async';
import { buildUpdateWrite } from '@tests/commentWrites';
import { installFakeServer } from '@tests/fakeServer';
import { drainFaults, environmentStep, faults, injectFaults } from '@tests/faults';
import { startSyncModules } from '@tests/syncModules';

const RECORD_IDS = ['a', 'b', 'c'];

const enqueueStep = fc.record({ type: fc.constant('enqueue'), recordId: fc.constantFrom(...RECORD_IDS) });
const steps = fc.array(fc.oneof(enqueueStep, environmentStep), { maxLength: 30, size: 'max' });

const createLogs = () => new Map(RECORD_IDS.map((recordId) => [recordId, [] as unknown[]]));

test('every write is applied once and in order despite lost responses, 5xx, outages and restarts', async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(steps, faults, async (stepList, faultList) => {
    await AsyncStorage.clear();
    const expectedTexts = createLogs();
    const appliedTexts = createLogs();
    installFakeServer().on(
      'PATCH /comments/:id',
      injectFaults(faultList, ({ params, body }) => {
        const texts = appliedTexts.get(params.id!)!;
        // Only a repeat of the record's last write counts as a replay. Any other repeat is a duplicate.
        if (texts.at(-1) !== body.text) texts.push(body.text);
      }),
    );
    let { writeQueue } = await startSyncModules();

    for (const [index, step] of stepList.entries()) {
      if (step.type === 'wait') await advanceTime(step.durationMs);
      if (step.type === 'setOnline') onlineManager.setOnline(step.isOnline);
      if (step.type === 'restart') ({ writeQueue } = await startSyncModules());
      if (step.type === 'enqueue') {
        await writeQueue.enqueueWrite(buildUpdateWrite(step.recordId, `text-${index}`));
        expectedTexts.get(step.recordId)!.push(`text-${index}`);
      }
    }
    await drainFaults(faultList);

    expect(appliedTexts).toEqual(expectedTexts);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  await fc.assert(property, { seed: 20270108, numRuns: 200 });
});
