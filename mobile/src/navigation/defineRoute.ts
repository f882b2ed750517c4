import type { ComponentType } from 'react';
import { createLazyComponent, type LazyComponent } from './createLazyComponent';

/** The screen receives the route's parameters as props. They travel in the URL, so they are text. */
export interface RouteDefinition<Props> {
  path: string;
  component: LazyComponent<Props>;
}

export type RouteTable<Params> = {
  [Name in keyof Params]: RouteDefinition<
    Params[Name] extends undefined ? object : NonNullable<Params[Name]>
  >;
};

export function defineRoute<Props extends object>(
  path: string,
  loadScreen: () => Promise<ComponentType<Props>>,
): RouteDefinition<Props> {
  return { path, component: createLazyComponent(loadScreen) };
}
