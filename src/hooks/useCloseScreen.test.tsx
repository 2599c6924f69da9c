import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useCloseScreen } from './useCloseScreen';

type Routes = Record<'list' | 'form' | 'other', undefined>;

const Stack = createNativeStackNavigator<Routes>();
const EmptyScreen = () => null;

async function openForm() {
  const navigation = createNavigationContainerRef<Routes>();
  const form = { close: () => {} };
  function FormScreen() {
    form.close = useCloseScreen();
    return null;
  }
  await render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="list" component={EmptyScreen} />
        <Stack.Screen name="form" component={FormScreen} />
        <Stack.Screen name="other" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(() => navigation.navigate('form'));
  return { navigation, form };
}

test('closes the focused screen', async () => {
  const { navigation, form } = await openForm();

  await act(() => form.close());

  expect(navigation.getCurrentRoute()?.name).toBe('list');
});

test('leaves a screen open that the user has moved on to', async () => {
  const { navigation, form } = await openForm();
  await act(() => navigation.goBack());
  await act(() => navigation.navigate('other'));

  await act(() => form.close());

  expect(navigation.getCurrentRoute()?.name).toBe('other');
});
