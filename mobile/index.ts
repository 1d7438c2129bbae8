import '@expo/metro-runtime';
import './global.css';

import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { createDevicePorts } from '@/lib/device/device-ports';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the URL of the Rumfa server.');

registerRootComponent(createApp(createDevicePorts(apiUrl.replace(/\/+$/, ''))));
