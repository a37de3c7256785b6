export const TABS = {
  HomeTab: {screenName: 'Home', icon: 'home'},
  CatsTab: {screenName: 'Cats', icon: 'cat'},
  HistoryTab: {screenName: 'History', icon: 'history'},
  SettingsTab: {screenName: 'Settings', icon: 'settings'},
};
