import {layout} from '../styles/layout';

export const STACK_OPTIONS = {headerShown: false, cardStyle: layout.fill};
