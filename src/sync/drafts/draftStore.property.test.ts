import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { advanceTime } from '@tests/async';
import { installFakeServer } from '@tests/fakeServer';
import { drainFaults, environmentStep, faults, injectFaults } from '@tests/faults';
import { createNoteService, EMPTY_NOTE, NOTE_ROUTE, noteDraftKind } from '@tests/noteDrafts';
import { createFakeUploads, startSyncModules } from '@tests/syncModules';

jest.mock('@/api/operations', () => jest.requireActual('@tests/noteDrafts').noteOperations);

const TARGET = { kindName: 'note', id: 'a', base: { content: EMPTY_NOTE, revision: null, isSubmitted: false } };

const editStep = fc.record({ type: fc.constant('edit') });
const editingSteps = fc.array(fc.oneof(editStep, environmentStep), { maxLength: 25, size: 'max' });
const steps = fc
  .tuple(editingSteps, fc.array(environmentStep))
  .map(([before, after]) => [...before, { type: 'edit' } as const, { type: 'submit' } as const, ...after]);

const launchApp = () => startSyncModules(createFakeUploads(), [noteDraftKind]);

test('the last text is submitted exactly once despite lost responses, 5xx, outages and restarts', async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(steps, faults, async (stepList, faultList) => {
    await AsyncStorage.clear();
    const service = createNoteService();
    installFakeServer().on(NOTE_ROUTE, injectFaults(faultList, service.handleRequest));
    let { drafts } = await launchApp();
    let text = '';

    for (const step of stepList) {
      if (step.type === 'wait') await advanceTime(step.durationMs);
      if (step.type === 'setOnline') onlineManager.setOnline(step.isOnline);
      if (step.type === 'restart') ({ drafts } = await launchApp());
      if (step.type === 'submit') void drafts.submitDraft(TARGET);
      if (step.type === 'edit') {
        text += 'x';
        await drafts.editDraft(TARGET, (content) => ({ ...content, text }));
      }
    }
    await drainFaults(faultList);

    expect(service.storedVersions.filter(({ isSubmitted }) => isSubmitted)).toMatchObject([{ text }]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  await fc.assert(property, { seed: 20270108, numRuns: 200 });
});
