import type { PairWatchRequest } from '@pipit/domain/types/callables';
import type { EpochMs } from '@pipit/domain/types/common';
import type { WatchReport } from '@pipit/domain/types/watchApi';
import { createEvent, createVoiceMessage } from '../simulator/reportItems';
import { CO_GUARDIAN, PRIMARY_GUARDIAN, type SeedGuardian } from './guardians';
import type { Routine } from './simulateDay';

/** A time of day, formatted as HH:mm, on an earlier local day. */
export interface PastTime {
  daysAgo: number;
  time: string;
}

export interface SeedChild {
  profile: Omit<PairWatchRequest, 'relationship' | 'timeZone'>;
  routine: Routine;
  incidents: (PastTime & { buildReport(time: EpochMs): WatchReport })[];
  texts: (PastTime & { sender: SeedGuardian; text: string })[];
}

const MIA: SeedChild = {
  profile: {
    imei: '358240051111110',
    nickname: 'Mia',
    birthdate: '2017-03-14',
    simE164: '+15415550142',
    avatarId: 'fox',
  },
  routine: {
    schoolDay: {
      '07:48': 'school',
      '15:05': 'library',
      '15:39': 'park',
      '16:35': 'home',
    },
    weekend: { '10:15': 'library', '11:20': 'park', '12:40': 'home' },
    dischargePctPerHour: 3.2,
  },
  incidents: [
    {
      daysAgo: 3,
      time: '18:40',
      buildReport: time => ({ events: [createEvent('wrist_removed', time)] }),
    },
    {
      daysAgo: 3,
      time: '19:10',
      buildReport: time => ({ events: [createEvent('wrist_attached', time)] }),
    },
    {
      daysAgo: 1,
      time: '17:21',
      buildReport: () => ({ voiceMessages: [createVoiceMessage(6)] }),
    },
  ],
  texts: [
    {
      daysAgo: 2,
      time: '16:25',
      sender: PRIMARY_GUARDIAN,
      text: 'Pancakes for dinner tonight',
    },
    {
      daysAgo: 1,
      time: '17:18',
      sender: PRIMARY_GUARDIAN,
      text: 'How did your spelling practice go?',
    },
    {
      daysAgo: 1,
      time: '17:24',
      sender: CO_GUARDIAN,
      text: 'Ten out of ten! So proud of you.',
    },
  ],
};

const LEO: SeedChild = {
  profile: {
    imei: '358240052222221',
    nickname: 'Leo',
    birthdate: '2019-09-02',
    simE164: '+15415550158',
    avatarId: 'bear',
  },
  routine: {
    schoolDay: { '07:52': 'school', '15:00': 'pool', '16:40': 'home' },
    weekend: {
      '09:40': 'pool',
      '11:10': 'home',
      '15:30': 'park',
      '16:50': 'home',
    },
    dischargePctPerHour: 6.5,
  },
  incidents: [
    {
      daysAgo: 2,
      time: '16:17',
      buildReport: time => ({ events: [createEvent('sos', time)] }),
    },
    {
      daysAgo: 2,
      time: '16:24',
      buildReport: () => ({ voiceMessages: [createVoiceMessage(3)] }),
    },
    { daysAgo: 1, time: '19:55', buildReport: () => ({ batteryPct: 15 }) },
  ],
  texts: [
    {
      daysAgo: 2,
      time: '16:21',
      sender: CO_GUARDIAN,
      text: 'Stay where you are. I’m on my way.',
    },
    {
      daysAgo: 1,
      time: '19:58',
      sender: PRIMARY_GUARDIAN,
      text: 'Time to charge your watch',
    },
  ],
};

export const CHILDREN = [MIA, LEO];
