export interface WifiAddress {
    /** This device's IPv4 address. */
    host: string;
    subnetMask: string;
}

export interface ConnectionHandlers {
    /** Never called after `onClose`. */
    onData(bytes: Uint8Array): void;
    /** Called once, when either side closes the connection or it fails. */
    onClose(): void;
}

/** A TCP byte stream. */
export interface Connection {
    /** Call it as soon as the connection is handed over: earlier events are not buffered. */
    setHandlers(handlers: ConnectionHandlers): void;
    /** Resolves when the socket can take more data. Rejects when it is closed. */
    write(bytes: Uint8Array): Promise<void>;
    /** Has no effect on a closed connection. */
    close(): void;
}

export interface Listener {
    port: number;
    /** Stops accepting. Accepted connections stay open. Has no effect on a closed listener. */
    close(): void;
}

export interface Network {
    /** Returns null when the device is not on Wi-Fi. */
    getWifiAddress(): Promise<WifiAddress | null>;
    /** Listens on an ephemeral port of `host`. */
    listen(host: string, onConnection: (connection: Connection) => void): Promise<Listener>;
    /** Rejects when the connection is refused or times out. */
    connect(host: string, port: number): Promise<Connection>;
}
