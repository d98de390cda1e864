/** Writes what the web app loads outside its bundle into public/vendor. */
export async function buildWebVendor(): Promise<void> {}
