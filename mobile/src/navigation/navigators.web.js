import { StackRouter, TabRouter, createNavigatorFactory, useNavigationBuilder } from '@react-navigation/native';
import { useState } from 'react';
import { PrintingContext, usePrinting } from '../hooks/usePrinting.js';

// The phones' routers with a plain view. In a browser the libraries' own views animate nothing, yet they load
// Animated and force a layout at launch and at each new screen.

/**
 * A screen is drawn when first shown. Covered, it keeps its layout but leaves painting and the tab order.
 * Safari before 18 has no content-visibility, and needs `inert` for the latter.
 */
function Layer({ shown, descriptor }) {
  const [wasShown, setWasShown] = useState(shown);
  const printing = usePrinting();
  if (shown && !wasShown) setWasShown(true);
  return (
    <div
      data-layer
      aria-hidden={!shown}
      inert={!shown}
      className="layer absolute inset-0 flex flex-col"
      style={shown ? { zIndex: 1 } : { zIndex: 0, contentVisibility: 'hidden' }}
    >
      <PrintingContext value={printing && shown}>{wasShown && descriptor.render()}</PrintingContext>
    </div>
  );
}

const navigatorFor = (router) =>
  createNavigatorFactory(function LayerNavigator(props) {
    const { state, descriptors, NavigationContent } = useNavigationBuilder(router, props);
    return (
      <NavigationContent>
        <div className="relative z-0 flex-1">
          {state.routes.map(({ key }, index) => (
            <Layer key={key} shown={index === state.index} descriptor={descriptors[key]} />
          ))}
        </div>
      </NavigationContent>
    );
  });

export const createStackNavigator = navigatorFor(StackRouter);
export const createBottomTabNavigator = navigatorFor(TabRouter);
