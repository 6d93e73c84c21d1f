import { openBrowserAsync } from 'expo-web-browser';
import { absoluteUrl } from '@/api/absolute-url';

/** Shows a bank's, gateway's or carrier's page over the app. */
export const openPage = (url: string) => openBrowserAsync(absoluteUrl(url));
