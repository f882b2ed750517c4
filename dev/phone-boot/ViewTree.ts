import { addInertMethods, type NativeHost, type NativeValue } from './NativeHost';

export const WINDOW_SIZE = { width: 390, height: 844 };
const ROW_HEIGHT = 60;
const DISCRETE_EVENT_PRIORITY = 1;

/** What the clones of one view share. */
interface ViewFamily {
  tag: number;
  name: string;
  instanceHandle: unknown;
  isLaidOut?: boolean;
}

export interface ViewNode {
  family: ViewFamily;
  props: Record<string, NativeValue>;
  children: ViewNode[];
}

/** Stands in for Fabric. It keeps the committed views, and gives each a fixed size. */
export class ViewTree {
  private rootViews: ViewNode[] = [];
  private eventPriority = 0;
  private handleEvent?: (instanceHandle: unknown, type: string, payload: object) => void;

  createUiManager({ globals }: NativeHost): object {
    const cloneView = (node: ViewNode, props?: object, children = node.children): ViewNode => ({
      family: node.family,
      props: { ...node.props, ...props },
      children: [...children],
    });
    return addInertMethods({
      createNode: (
        tag: number,
        name: string,
        _rootTag: number,
        props: object,
        instanceHandle: unknown,
      ) => ({
        family: { tag, name, instanceHandle },
        props: { ...props },
        children: [],
      }),
      cloneNodeWithNewProps: cloneView,
      cloneNodeWithNewChildren: (node: ViewNode) => cloneView(node, {}, []),
      cloneNodeWithNewChildrenAndProps: (node: ViewNode, props: object) =>
        cloneView(node, props, []),
      appendChild: (parent: ViewNode, child: ViewNode) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (views: ViewNode[], child: ViewNode) => views.push(child),
      completeRoot: (_rootTag: number, views: ViewNode[]) => {
        this.rootViews = views;
        globals.setTimeout(() => this.reportLayouts());
      },
      registerEventHandler: (handleEvent: ViewTree['handleEvent']) =>
        (this.handleEvent = handleEvent),
      unstable_DiscreteEventPriority: DISCRETE_EVENT_PRIORITY,
      unstable_getCurrentEventPriority: () => this.eventPriority,
    });
  }

  createDomModule(): object {
    const listBounds = (node: ViewNode): number[] => [0, 0, ...Object.values(measureView(node))];
    return addInertMethods({
      measure: (node: ViewNode, callback: NativeValue) => callback(...listBounds(node), 0, 0),
      measureInWindow: (node: ViewNode, callback: NativeValue) => callback(...listBounds(node)),
      measureLayout: (
        node: ViewNode,
        _ancestor: unknown,
        _onFailure: unknown,
        callback: NativeValue,
      ) => callback(...listBounds(node)),
      getBoundingClientRect: listBounds,
    });
  }

  /** The views of the top screen and of its modals, in drawing order. */
  listViews(views = this.rootViews): ViewNode[] {
    return views.flatMap(view =>
      view.props.display === 'none' || view.props.activityState === 0
        ? []
        : [
            view,
            ...this.listViews(
              view.family.name === 'RNSScreenStack' ? view.children.slice(-1) : view.children,
            ),
          ],
    );
  }

  readText(views = this.rootViews): string {
    return this.listViews(views)
      .flatMap(({ props }) => props.text || [])
      .join('\n');
  }

  dispatchEvent({ family }: ViewNode, type: string, payload: object): void {
    this.eventPriority = DISCRETE_EVENT_PRIORITY;
    this.handleEvent?.(family.instanceHandle, type, { target: family.tag, ...payload });
    this.eventPriority = 0;
  }

  private reportLayouts(): void {
    for (const view of this.listViews().filter(
      ({ props, family }) => props.onLayout && !family.isLaidOut,
    )) {
      view.family.isLaidOut = true;
      this.dispatchEvent(view, 'topLayout', { layout: { x: 0, y: 0, ...measureView(view) } });
    }
  }
}

function measureView({ props }: ViewNode): typeof WINDOW_SIZE {
  return props.flex || props.flexGrow
    ? WINDOW_SIZE
    : { width: WINDOW_SIZE.width, height: ROW_HEIGHT };
}
