import { FakeMicrophonePermission } from '../../dev/fakes/FakeMicrophonePermission';
import type { PermissionStatus } from '../../services/MicrophonePermission';
import { PermissionController } from '../../services/PermissionController';

function createController(status: PermissionStatus, isPromptAnswered = false) {
  const permission = new FakeMicrophonePermission(status);
  return {
    permission,
    controller: new PermissionController(permission, isPromptAnswered),
  };
}

function createPendingStatus() {
  let resolveStatus: (status: PermissionStatus) => void = () => {};
  const promise = new Promise<PermissionStatus>(resolve => {
    resolveStatus = resolve;
  });
  return { promise, resolveStatus };
}

test.each([
  { status: 'denied', isPromptAnswered: false, access: 'unknown' },
  { status: 'denied', isPromptAnswered: true, access: 'denied' },
  { status: 'blocked', isPromptAnswered: false, access: 'denied' },
  { status: 'granted', isPromptAnswered: false, access: 'granted' },
] as const)(
  'a check of $status gives $access if isPromptAnswered is $isPromptAnswered',
  async ({ status, isPromptAnswered, access }) => {
    const { controller } = createController(status, isPromptAnswered);

    await controller.checkAccess();

    expect(controller.getState().access).toBe(access);
  },
);

test('can prompt again after a single denial', async () => {
  const { controller, permission } = createController('denied');
  permission.promptResult = 'denied';

  await controller.requestAccess();

  expect(controller.getState()).toEqual({ access: 'denied', canPrompt: true });
});

test('remembers a permanent denial that a later check reports as denied', async () => {
  const { controller, permission } = createController('denied');
  permission.promptResult = 'blocked';
  await controller.requestAccess();

  permission.status = 'denied';
  await controller.checkAccess();

  expect(controller.getState().canPrompt).toBe(false);
});

test('ignores a check made while the prompt is open', async () => {
  const { controller, permission } = createController('denied');
  const { promise, resolveStatus } = createPendingStatus();
  permission.requestAccess = () => promise;
  const request = controller.requestAccess();

  await controller.checkAccess();
  resolveStatus('granted');
  await request;

  expect(controller.getState().access).toBe('granted');
});

test('ignores a check that ends after a later grant', async () => {
  const { controller, permission } = createController('denied');
  const { promise, resolveStatus } = createPendingStatus();
  permission.checkStatus = () => promise;
  const check = controller.checkAccess();
  await controller.requestAccess();

  resolveStatus('denied');
  await check;

  expect(controller.getState().access).toBe('granted');
});

test('treats a rejected request as a denial', async () => {
  const { controller, permission } = createController('denied');
  permission.requestAccess = () => Promise.reject(new Error('No activity.'));

  await controller.requestAccess();

  expect(controller.getState()).toEqual({ access: 'denied', canPrompt: true });
});
