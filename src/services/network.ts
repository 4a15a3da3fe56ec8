export interface WifiAddress {
    /** This device's IPv4 address. */
    host: string;
    subnetMask: string;
}

export interface ConnectionHandlers {
    onData(bytes: Uint8Array): void;
    /** Called once, when either side closes the connection or it fails. */
    onClose(): void;
}

/** A TCP byte stream. */
export interface Connection {
    setHandlers(handlers: ConnectionHandlers): void;
    /** Resolves when the socket can take more data. Rejects when it is closed. */
    write(bytes: Uint8Array): Promise<void>;
    close(): void;
}

export interface Listener {
    port: number;
    close(): void;
}

export interface Network {
    /** Returns null when the device is not on Wi-Fi. */
    getWifiAddress(): Promise<WifiAddress | null>;
    /** Listens on an ephemeral port of `host`. */
    listen(host: string, onConnection: (connection: Connection) => void): Promise<Listener>;
    connect(host: string, port: number): Promise<Connection>;
}
