const WIDE_WINDOW = 820;

// The app reads the window's size, so on a desktop it gets a phone-sized window of its own.
await (window.innerWidth >= WIDE_WINDOW ? import('./desk/showDesk') : import('./showApp'));

export {};
