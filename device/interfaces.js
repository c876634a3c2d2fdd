/**
 * The platform services that the app uses. An entry point builds a Device and passes it to App.
 * Every `add…Listener` function returns a function that removes the listener.
 *
 * @typedef {object} Device
 * @property {AppState} appState
 * @property {Clock} clock
 * @property {Display} display
 * @property {Gps} gps
 * @property {{ triggerTap: () => void }} haptics
 * @property {Notifications} notifications
 * @property {Photos} photos
 * @property {Sensors} sensors
 * @property {{ shareText: (text: string) => Promise<unknown> }} sharing
 * @property {KeyValueStore} store
 * @property {{ appVersion: string, createUuid: () => string, openSettings: () => void }} system
 */

/**
 * @typedef {object} AppState
 * @property {() => boolean} isForeground
 * @property {(listener: () => void) => () => void} addChangeListener
 */

/**
 * @typedef {object} Clock
 * @property {() => number} getTime Unix milliseconds
 * @property {(time: number) => number} getOffset the device's minutes east of UTC at `time`
 * @property {() => string} getTimeZone the device's IANA zone name
 */

/**
 * @typedef {object} Display
 * @property {() => number} getFontScale the system text size multiplier
 * @property {(listener: () => void) => () => void} addChangeListener
 */

/**
 * @typedef {'granted' | 'approximate' | 'undetermined' | 'denied' | 'servicesOff'} GpsAccess
 *
 * @typedef {object} GpsFix Unknown values are null.
 * @property {number} lat
 * @property {number} lon
 * @property {number | null} altitude metres
 * @property {number | null} accuracyM
 * @property {number | null} speedMps
 * @property {number | null} courseDeg clockwise from true north
 * @property {number} timestamp Unix milliseconds
 *
 * @typedef {object} Gps
 * @property {() => Promise<GpsAccess>} getAccess never prompts
 * @property {() => Promise<GpsAccess>} requestAccess prompts if the OS allows it
 * @property {(onFix: (fix: GpsFix) => void, onError: () => void) => () => void} addFixListener
 */

/**
 * @typedef {{ x: number, y: number, z: number }} Vector x: right, y: top, z: out of the screen
 * @typedef {{ field: Vector, up: Vector }} SensorReading `field` in µT, `up` in g
 *
 * @typedef {object} Sensors
 * @property {() => Promise<boolean>} isAvailable
 * @property {(listener: (reading: SensorReading) => void) => () => void} addReadingListener
 */

/**
 * @typedef {'granted' | 'undetermined' | 'denied'} NotificationPermission
 * @typedef {{ occasionId?: string, day?: number }} NotificationData empty for a prayer alert
 *
 * @typedef {object} NotificationRequest
 * @property {string} id scheduling an existing id replaces that request
 * @property {'occasion' | 'prayer'} channel
 * @property {number} time Unix milliseconds; must be in the future
 * @property {string} title
 * @property {string} body
 * @property {NotificationData} data
 *
 * @typedef {object} Notifications
 * @property {number} maxPendingCount
 * @property {(namesByChannel: Record<string, string>) => Promise<unknown>} setChannelNames
 * @property {() => Promise<NotificationPermission>} getPermission
 * @property {() => Promise<NotificationPermission>} requestPermission call setChannelNames first
 * @property {() => Promise<string[]>} listPendingIds
 * @property {(request: NotificationRequest) => Promise<unknown>} scheduleRequest
 * @property {(id: string) => Promise<unknown>} cancelRequest
 * @property {(listener: (data: NotificationData) => void) => () => void} addTapListener
 *   also reports the tap that launched the app
 */

/**
 * @typedef {object} Photos A `path` is relative to the app's photo directory.
 * @property {() => Promise<string | null>} pickPhoto resolves to a temporary URI, or to null if
 *   cancelled; rejects if the gallery is unavailable or access is denied
 * @property {(sourceUri: string, baseName: string) => Promise<string>} importPhoto returns a path
 * @property {(path: string) => string | null} getPhotoUri null if the file is missing
 * @property {(path: string) => Promise<void>} deletePhoto a missing file is not an error
 * @property {() => Promise<string[]>} listPhotos
 */

/**
 * @typedef {object} KeyValueStore
 * @property {() => Promise<string[]>} listKeys
 * @property {(keys: string[]) => Promise<(string | null)[]>} getValues in the order of `keys`
 * @property {(key: string, value: string) => Promise<void>} setValue
 * @property {(key: string) => Promise<void>} removeValue
 */

export {};
