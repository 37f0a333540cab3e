import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';
import type { Services, Unsubscribe } from '../services';
import { deviceFileStore } from './deviceFileStore';
import { createDeviceNetworkMonitor } from './deviceNetworkMonitor';
import { devicePhotoService } from './devicePhotoService';

function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function createDeviceServices(backendUrl: string): Services {
  return {
    backendUrl,
    openDatabase: openDatabaseAsync,
    deleteDatabase: deleteDatabaseAsync,
    files: deviceFileStore,
    secureStore: { getItem: getItemAsync, setItem: setItemAsync, deleteItem: deleteItemAsync },
    network: createDeviceNetworkMonitor(backendUrl),
    photos: devicePhotoService,
    subscribeToForeground,
    openSystemSettings: openSettings,
    createUuid: randomUUID,
    getCurrentTime: () => new Date(),
  };
}
