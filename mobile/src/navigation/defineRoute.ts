import type { ComponentType } from 'react';
import { createLazyComponent, type LazyComponent } from '../components/LazyComponent';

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
