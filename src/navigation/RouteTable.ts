import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export interface RouteDefinition {
  /** The deep link after `bayn://`. Parameters that come from a link are untrusted strings. */
  path: string;
  /** Called on first use, so that start-up does not evaluate the screen. */
  getComponent: () => ComponentType;
  /** Applies to stack routes only. */
  options?: NativeStackNavigationOptions;
}

export type RouteTable<Params> = Record<keyof Params, RouteDefinition>;
