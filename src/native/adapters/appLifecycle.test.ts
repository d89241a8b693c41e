import { createAppLifecycle } from './appLifecycle';

function recordChanges(states) {
  const listeners = [];
  const appState = {
    currentState: 'active',
    addEventListener: (_type, listener) => listeners.push(listener),
  };
  const changes = [];
  createAppLifecycle(appState).subscribe(value => changes.push(value));
  for (const state of states) {
    appState.currentState = state;
    listeners.forEach(listener => listener(state));
  }
  return changes;
}

test('an iOS permission dialog is not backgrounding', () => {
  expect(recordChanges(['inactive', 'active'])).toEqual([]);
});

test('reports leaving and returning once each', () => {
  expect(
    recordChanges(['inactive', 'background', 'inactive', 'active']),
  ).toEqual([false, true]);
});
