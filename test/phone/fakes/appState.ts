import { AppState, type AppStateStatus } from 'react-native';

/** Tells all who have listened to React Native's own mock of AppState. */
export function moveAppTo(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([event, tell]) => event === 'change' && tell(state));
}
