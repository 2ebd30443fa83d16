import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Routes } from '../config/routes';

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

/** The screens that an area gives the navigator. */
export type ScreenSet = {
  [Name in keyof Routes]?: ComponentType<ScreenProps<Name>>;
};
