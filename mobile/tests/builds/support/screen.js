// Stands where React Native's renderer hands its views to the phone. It keeps the tree and lays nothing out: whatever
// asks is told that it fills the screen.
export const FRAME = { x: 0, y: 0, width: 390, height: 844 };

/** What a view's ref asks of the phone. */
export const nativeDom = {
  linkRootNode: () => ({}),
  measure: (_node, reply) => reply(0, 0, FRAME.width, FRAME.height, 0, 0),
  measureInWindow: (_node, reply) => reply(0, 0, FRAME.width, FRAME.height),
  measureLayout: (_node, _parent, _fail, reply) => reply(0, 0, FRAME.width, FRAME.height),
  setNativeProps() {},
};

export function createScreen() {
  let root = { props: {}, children: [] };
  let sendEvent;
  const measured = new Set();
  const firstDrawn = new Map();

  const clone = (node, props, children) => ({ ...node, props: { ...node.props, ...props }, children: [...children] });
  const all = (node = root) => [node, ...node.children.flatMap((child) => all(child))];
  const send = (node, name, event) => sendEvent(node.handle, name, { target: node.tag, ...event });

  function sendLayouts() {
    for (const node of all().filter(({ props, tag }) => props.onLayout && !measured.has(tag))) {
      measured.add(node.tag);
      send(node, 'topLayout', { layout: FRAME });
    }
  }

  const fabric = (later) => ({
    createNode: (tag, type, _surface, props, handle) => ({ tag, type, props: { ...props }, handle, children: [] }),
    cloneNodeWithNewProps: (node, props) => clone(node, props, node.children),
    cloneNodeWithNewChildren: (node) => clone(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(_surface, children) {
      root = { props: {}, children };
      for (const node of all()) if (!firstDrawn.has(node.props.testID)) firstDrawn.set(node.props.testID, node);
      later(sendLayouts);
    },
    registerEventHandler: (handler) => (sendEvent = handler),
    dispatchCommand() {},
    setIsJSResponder() {},
  });

  const textOf = (node) =>
    all(node)
      .map(({ props }) => props.text ?? '')
      .join('');

  return {
    fabric,
    text: () => textOf(root),
    /** The view as it was in the first frame that had it. */
    firstDrawn: (id) => firstDrawn.get(id),
    byTestId: (id) => all().find(({ props }) => props.testID === id),
    control: (label) =>
      all().findLast((node) => node.props.focusable && (node.props.accessibilityLabel ?? textOf(node)).endsWith(label)),
    /** As a screen reader or a keyboard presses it. */
    press: (node) => send(node, 'topClick', {}),
  };
}
