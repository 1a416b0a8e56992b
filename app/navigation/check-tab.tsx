import type { ReactElement } from 'react';
import { CheckResultScreen } from '../screens/main/check/check-result-screen';
import { SerialCheckScreen } from '../screens/main/check/serial-check-screen';
import { ThreadScreen } from '../screens/main/inbox/thread-screen';
import { Stack, STACK_OPTIONS } from './stack';

export function CheckTab(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SerialCheck" component={SerialCheckScreen} />
      <Stack.Screen name="CheckResult" component={CheckResultScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
    </Stack.Navigator>
  );
}
