import type { ScoreId } from './species';

/** The location and local ISO date that an alert describes, and that a press on it opens. */
export interface AlertTarget {
  locationId: string;
  date: string;
}

/** A local notification with translated text. */
export interface Alert extends AlertTarget {
  id: string;
  /** Epoch milliseconds at which `date` starts in the location's zone. */
  dateStart: number;
  title: string;
  body: string;
  /** The name of the notification channel in Android's system settings. */
  channelName: string;
}

export interface SentAlert extends AlertTarget {
  speciesId: ScoreId;
  score: number;
  /** ISO datetime in UTC. */
  sentAt: string;
}

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

/** The reason why a user who asked for alerts gets none. */
export type PermissionProblem = 'denied' | 'blocked' | 'revoked';
