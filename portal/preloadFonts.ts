// The entry point imports this first, so that the fonts download while the other modules are
// evaluated. A preload link would take bandwidth from the script instead.
Promise.allSettled(Array.from(document.fonts, font => font.load()));
