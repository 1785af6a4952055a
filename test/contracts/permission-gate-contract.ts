import type { PermissionGate } from '../../src/ports/permission';
import type { PermissionGateState } from '../fakes/fake-permission-gate';

/** Defines the tests that every `PermissionGate` passes. */
export function definePermissionGateTests(createSubject: () => { gate: PermissionGate; state: PermissionGateState }) {
  test('getPermission reports undetermined before the first prompt and does not prompt', async () => {
    const { gate, state } = createSubject();
    state.permission = 'undetermined';
    expect(await gate.getPermission()).toBe('undetermined');
    expect(state.promptCount).toBe(0);
  });

  test.each(['granted', 'denied'] as const)('requestPermission resolves to the prompt answer %s', async (answer) => {
    const { gate, state } = createSubject();
    Object.assign(state, { permission: 'undetermined', promptAnswer: answer });
    expect(await gate.requestPermission()).toBe(answer);
    expect(await gate.getPermission()).toBe(answer);
  });

  test('getPermission reflects changes made in the system settings', async () => {
    const { gate, state } = createSubject();
    state.permission = 'denied';
    expect(await gate.getPermission()).toBe('denied');
    state.permission = 'granted';
    expect(await gate.getPermission()).toBe('granted');
  });
}
