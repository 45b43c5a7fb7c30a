/** The entry point of the Hermes bundle. It runs one task and prints the outcome as JSON. */
import { replayRecording, type Recording } from './Recording';
import { timePipeline } from './timePipeline';

const TASKS = { replayRecording, timePipeline };

export type HermesTasks = typeof TASKS;

/** HermesVm defines this in front of the bundle, because the VM cannot read files. */
declare const hermesInput: {
  taskName: keyof HermesTasks;
  recording: Recording;
};
declare function print(text: string): void;

TASKS[hermesInput.taskName](hermesInput.recording).then(
  result => print(JSON.stringify({ result })),
  (error: Error) => print(JSON.stringify({ errorStack: error.stack })),
);
