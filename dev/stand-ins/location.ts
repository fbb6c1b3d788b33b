import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Schemas } from '../../app/api/types';
import type { LocationPermission, LocationService } from '../../app/services/types';

interface Scenario {
  isEnabled: boolean;
  /** The user's answer to the permission dialog. */
  permission: LocationPermission;
  fix: Schemas['LocationFix'] | null;
}

/** 80 m from the demo venue Harbor Bar. */
const nearFix = { latitude: 52.52072, longitude: 13.405, accuracyM: 20 };
const atVenue: Scenario = { isEnabled: true, permission: 'granted', fix: nearFix };

const scenarios = {
  atVenue,
  atCornerCafe: { ...atVenue, fix: { ...nearFix, latitude: 52.5365, longitude: 13.4172 } },
  /** 900 m from Harbor Bar. */
  far: { ...atVenue, fix: { ...nearFix, latitude: 52.528094 } },
  weak: { ...atVenue, fix: { ...nearFix, accuracyM: 240 } },
  mocked: { ...atVenue, fix: { ...nearFix, mocked: true } },
  timeout: { ...atVenue, fix: null },
  approximate: { ...atVenue, permission: 'approximate', fix: { ...nearFix, accuracyM: 3000 } },
  denied: { ...atVenue, permission: 'denied' },
  servicesOff: { ...atVenue, isEnabled: false },
} satisfies Record<string, Scenario>;

export type LocationScenario = keyof typeof scenarios;

const ANSWERED_KEY = 'stand-in:location-permission-answered';

export function parseLocationScenario(name: string): LocationScenario {
  if (name in scenarios) return name as LocationScenario;
  throw new Error(`location scenario "${name}" must be one of ${Object.keys(scenarios).join(', ')}`);
}

/** Acts out `scenario`, which a test may change. Like a phone, it remembers that the permission was requested. */
export class LocationStandIn implements LocationService {
  readonly openedSettings: ('app' | 'location')[] = [];

  constructor(public scenario: LocationScenario = 'atVenue') {}

  async isEnabled() {
    return scenarios[this.scenario].isEnabled;
  }

  async getPermission() {
    return (await AsyncStorage.getItem(ANSWERED_KEY)) ? scenarios[this.scenario].permission : 'undetermined';
  }

  async requestPermission() {
    await AsyncStorage.setItem(ANSWERED_KEY, 'true');
    return this.getPermission();
  }

  async getFreshFix() {
    return scenarios[this.scenario].fix;
  }

  async openAppSettings() {
    this.openedSettings.push('app');
  }

  async openLocationSettings() {
    this.openedSettings.push('location');
  }
}
