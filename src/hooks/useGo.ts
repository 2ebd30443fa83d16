import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from '../config/routes';

/** The stack's navigation, typed by the app's routes. */
export const useGo = () => useNavigation<NativeStackNavigationProp<Routes>>();
