import { useSessionContext } from './useSessionContext';

export function useApiUrl(): string {
    return useSessionContext().auth.platform.apiUrl;
}
