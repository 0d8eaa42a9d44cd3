import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import { AuthService } from '../services/auth.service';
import { createAxiosTransport } from '../services/http-transport.service';
import { systemClock, type DataPlatform } from '../services/platform';
import { fileStore, photoFileStore } from '../storage/file-store';
import { secretStore } from '../storage/secret-store';
import { deleteTemporaryFiles } from '../storage/temporary-files';
import { SessionProvider } from './SessionProvider';

function createDevicePlatform(apiUrl: string): DataPlatform {
    return {
        apiUrl,
        transport: createAxiosTransport(apiUrl),
        storage: { keyValues: AsyncStorage, files: fileStore },
        photoFiles: photoFileStore,
        secrets: secretStore,
        clock: systemClock,
        createId: randomUUID,
    };
}

interface DataProviderProps {
    /** Read once, on mount. */
    apiUrl: string;
    children: ReactNode;
}

/** Runs the data layer on the device's own storage and network. */
export function DataProvider({ apiUrl, children }: DataProviderProps) {
    const [auth] = useState(() => new AuthService(createDevicePlatform(apiUrl)));
    // The session changes at launch, sign-in and sign-out, each time before its screens mount.
    useEffect(() => auth.subscribe(deleteTemporaryFiles), [auth]);
    return <SessionProvider auth={auth}>{children}</SessionProvider>;
}
