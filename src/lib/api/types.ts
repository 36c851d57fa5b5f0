import type { components } from './schema.gen';

export type Schemas = components['schemas'];

export type AnteType = Schemas['AnteType'];
export type Application = Schemas['Application'];
export type CashNight = Schemas['CashNight'];
export type CashNightStatus = Schemas['CashNightStatus'];
export type ClockState = Schemas['ClockState'];
export type Club = Schemas['Club'];
export type EventType = Schemas['EventType'];
export type Level = Schemas['Level'];
export type Me = Schemas['Me'];
export type Membership = Schemas['Membership'];
export type Message = Schemas['Message'];
export type NewsPost = Schemas['NewsPost'];
export type NotificationPreferences = Schemas['NotificationPreferences'];
export type Period = Schemas['Period'];
export type Poll = Schemas['Poll'];
export type Problem = Schemas['Problem'];
export type Profile = Schemas['Profile'];
export type RankingRow = Schemas['RankingRow'];
export type ReportReason = Schemas['ReportReason'];
export type Resource = Schemas['Resource'];
export type Result = Schemas['Result'];
export type SocketEvent = Schemas['SocketEvent'];
export type Thread = Schemas['Thread'];
export type Tournament = Schemas['Tournament'];
export type TournamentStatus = Schemas['TournamentStatus'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
