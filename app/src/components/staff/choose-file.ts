export function chooseFile(onChosen: (file: File) => void): void {
  const input = document.createElement('input')
  input.type = 'file'
  input.onchange = () => input.files?.[0] && onChosen(input.files[0])
  input.click()
}
