// The host APIs that core may use: Hermes, browsers and Node all provide them.
declare function setTimeout(callback: () => void, delayMs?: number): number;
declare function clearTimeout(handle: number | undefined): void;
