import { beforeEach, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

// React Native's Jest mock of AppState never calls its listeners.
beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => listeners.forEach((listener) => listener(state)));
}
