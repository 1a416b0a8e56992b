import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { healthRoutes } from '@kitwarden/contract/routes/health';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { AppState } from 'react-native';
import { refreshThreads } from '../api/thread-queries';
import type { Account } from './account';
import type { AppServices } from './app-context';
import { refreshToday } from './today-store';

const DATE_REFRESH_MS = 60_000;

/** The server writes notices in this language, and sends reminders in this time zone. */
function reportLocale(
  { preferencesStore }: AppServices,
  account: Account,
): void {
  const { language } = preferencesStore.getState();
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  account.updateProfile({ language, timeZone }).catch(noop);
}

/**
 * Keeps `account` current while it is signed in. Failed refreshes are ignored,
 * because the next reconnect repeats them. Returns the function that stops it.
 */
export function startAccountTriggers(
  services: AppServices,
  account: Account,
): () => void {
  const { apiUrl, preferencesStore, sessionStore } = services;
  const { api, live, queryClient, syncEngine } = account;

  function resumeSyncing(): void {
    refreshToday();
    live.connect();
    syncEngine.start();
    reportLocale(services, account);
  }

  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      resumeSyncing();
    } else if (state === 'background') {
      live.disconnect();
    }
  });
  const dateTimer = setInterval(refreshToday, DATE_REFRESH_MS);

  // NetInfo polls a third party by default. Our own requests show reachability.
  NetInfo.configure({
    reachabilityUrl: apiUrl + healthRoutes.getHealth.path,
    reachabilityShouldRun: () => false,
  });

  const unsubscribers = [
    NetInfo.addEventListener(() => syncEngine.syncNow()),
    live.subscribe('gear', syncEngine.syncNow),
    live.subscribe('threads', () => refreshThreads(queryClient)),
    live.subscribe('account', () =>
      api
        .callRoute(accountRoutes.getUser, {})
        .then(sessionStore.getState().setUser, noop),
    ),
    syncEngine.statusStore.subscribe(({ pullError }) =>
      onlineManager.setOnline(pullError === null),
    ),
    onlineManager.subscribe(
      isOnline => isOnline && reportLocale(services, account),
    ),
    preferencesStore.subscribe(
      ({ language }, previous) =>
        language !== previous.language && reportLocale(services, account),
    ),
  ];
  resumeSyncing();

  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    appStateSubscription.remove();
    clearInterval(dateTimer);
    live.disconnect();
    syncEngine.stop();
    queryClient.clear();
    onlineManager.setOnline(true);
  };
}
