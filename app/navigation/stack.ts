import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams } from '../types/navigation';

export const Stack = createNativeStackNavigator<StackParams>();

/** Each screen draws its own header, which also works beside a list on an iPad. */
export const STACK_OPTIONS = { headerShown: false };
