import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';
import { startSignedInEngine } from '@tests/engine';
import { renderWithProviders } from '@tests/render';
import { buildReport } from '@tests/reports';

import { Text } from '@/components/Text';
import type { RootParams } from '@/navigation/types';

import { ReportDetailScreen } from './ReportDetailScreen';

const Stack = createNativeStackNavigator<RootParams>();

async function openReport(state: 'draft' | 'submitted') {
  const app = await startSignedInEngine();
  app.server.on('GET /reports/:id', () => buildReport('report-1', { state }));
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="ReportDetail" component={ReportDetailScreen} initialParams={{ reportId: 'report-1' }} />
      <Stack.Screen name="ReportEditor">{() => <Text>Editor</Text>}</Stack.Screen>
    </Stack.Navigator>,
    app,
  );
}

test('a draft from another device opens in the editor', async () => {
  await openReport('draft');

  expect(await screen.findByText('Editor')).toBeOnTheScreen();
});

test('a submitted report opens for reading', async () => {
  await openReport('submitted');

  expect(await screen.findByText('Rack relabeling')).toBeOnTheScreen();
});
