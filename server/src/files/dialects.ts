/** Each Excel splits cells and reads decimals by its own region's marks. */
export const DIALECTS = {
  cs: { delimiter: ';', point: ',' },
  en: { delimiter: ',', point: '.' },
}
