import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParams } from '../types/navigation/root-params';

export const Stack = createNativeStackNavigator<RootStackParams>();
