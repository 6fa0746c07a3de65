import { Component } from 'react';
import { View, type ViewProps } from 'react-native';

export const animateToRegion = jest.fn();
export const PROVIDER_GOOGLE = 'google';
export const Marker = View;

export default class MapView extends Component<ViewProps> {
  animateToRegion = animateToRegion;
  render() {
    return <View {...this.props} />;
  }
}
