import { reduceListeningState } from '../../reducers/reduceListeningState';
import type { ListeningState } from '../../reducers/reduceListeningState';

const IDLE: ListeningState = { status: 'idle' };
const LISTENING: ListeningState = { status: 'listening' };
const PAUSED: ListeningState = { status: 'paused', reason: 'user' };
const BLOCKED: ListeningState = { status: 'blocked' };

test.each([IDLE, BLOCKED])('a grant starts listening from $status', state => {
  expect(reduceListeningState(state, { type: 'permissionGranted' })).toEqual(
    LISTENING,
  );
});

test('a grant does not resume a pause', () => {
  expect(reduceListeningState(PAUSED, { type: 'permissionGranted' })).toBe(
    PAUSED,
  );
});

test.each([IDLE, LISTENING, PAUSED])('a denial blocks from $status', state => {
  expect(reduceListeningState(state, { type: 'permissionDenied' })).toEqual(
    BLOCKED,
  );
});

test('a pause records its reason', () => {
  const state = reduceListeningState(LISTENING, {
    type: 'pauseRequested',
    reason: 'interruption',
  });

  expect(state).toEqual({ status: 'paused', reason: 'interruption' });
});

test.each([IDLE, PAUSED, BLOCKED])(
  'ignores a pause request while $status',
  state => {
    expect(
      reduceListeningState(state, {
        type: 'pauseRequested',
        reason: 'background',
      }),
    ).toBe(state);
  },
);

test('a resume request ends a pause', () => {
  expect(reduceListeningState(PAUSED, { type: 'resumeRequested' })).toEqual(
    LISTENING,
  );
});

test.each([IDLE, BLOCKED])('ignores a resume request while $status', state => {
  expect(reduceListeningState(state, { type: 'resumeRequested' })).toBe(state);
});
