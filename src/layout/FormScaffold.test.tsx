import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startSignedInEngine } from '@tests/engine';
import { pressButton } from '@tests/press';
import { renderWithProviders } from '@tests/render';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';

import { useFormExit } from './formExit';
import { FormScaffold } from './FormScaffold';

const Stack = createNativeStackNavigator();

function OpenerScreen() {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return <Button label="Open" onPress={() => navigation.navigate('Editor')} />;
}

function EditorScreen() {
  const [title, setTitle] = useState('');
  const { closeForm } = useFormExit();
  return (
    <FormScaffold title="New task" isDirty={title !== ''} onSubmit={closeForm}>
      <TextField label="Title" value={title} onChangeText={setTitle} />
    </FormScaffold>
  );
}

async function openFormWithTitle(title: string) {
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Opener" component={OpenerScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
    </Stack.Navigator>,
    await startSignedInEngine(),
  );
  await pressButton('Open');
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

const queryForm = () => screen.queryByText('New task', { includeHiddenElements: true });

test('an untouched form closes without a question', async () => {
  await openFormWithTitle('');

  await pressButton('Close');

  expect(queryForm()).toBeNull();
});

test('a saved form closes without a question', async () => {
  await openFormWithTitle('Order labels');

  await pressButton('Save');

  expect(queryForm()).toBeNull();
});

test('Keep editing retains the input', async () => {
  await openFormWithTitle('Order labels');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Order labels')).toBeOnTheScreen();
});

test('Discard closes the form', async () => {
  await openFormWithTitle('Order labels');

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(() => expect(queryForm()).not.toBeOnTheScreen());
});
