// Stands for global.css. Class names are not applied in Jest; the browser tests see the look.
export {};
