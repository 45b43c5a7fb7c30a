import { startOfDay } from 'date-fns/startOfDay';
import type { Snapshot } from '../../../domain/Snapshot';

/** A SectionList section. */
interface DaySection {
  key: string;
  data: Snapshot[];
}

/** Groups by local calendar day, keeping the order of snapshots. */
export function groupSnapshotsByDay(snapshots: Snapshot[]): DaySection[] {
  const sectionsByKey = new Map<string, DaySection>();
  for (const snapshot of snapshots) {
    const key = String(startOfDay(new Date(snapshot.createdAt)).getTime());
    const section = sectionsByKey.get(key) ?? { key, data: [] };
    section.data.push(snapshot);
    sectionsByKey.set(key, section);
  }
  return [...sectionsByKey.values()];
}
