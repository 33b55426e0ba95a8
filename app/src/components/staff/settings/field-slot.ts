import styled from 'styled-components/native'

/** Fields stand two abreast where there is room. */
export const FieldSlot = styled.View`
  flex-grow: 1;
  flex-basis: 280px;
`
