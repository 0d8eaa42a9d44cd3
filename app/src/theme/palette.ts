const LIGHT_COLORS = {
    page: '#E4ECEA',
    card: '#FFFFFF',
    text: '#0D0E0E',
    heading: '#264653',
    caption: '#566266',
    control: '#264653',
    onControl: '#FFFFFF',
    selection: '#2A9D87',
    selectionFill: '#207665',
    activeTab: '#78DBC8',
    divider: '#EFF0F1',
    border: '#7E8C8F',
    danger: '#B82D58',
    dangerFill: '#FBE4EB',
    onDanger: '#FFFFFF',
    warning: '#6E4400',
    warningFill: '#FCEBC8',
    infoFill: '#D2E7E2',
    blaze: '#F4691E',
    chartTop: '#42636F',
    chartBottom: '#264653',
    frost: 'rgba(246, 250, 248, 0.8)',
    scrim: 'rgba(38, 70, 83, 0.4)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Palette extends Record<ColorName, string> {
    scheme: 'light' | 'dark';
}

export const LIGHT_PALETTE: Palette = { scheme: 'light', ...LIGHT_COLORS };

export const DARK_PALETTE: Palette = {
    scheme: 'dark',
    page: '#0D1416',
    card: '#1B282E',
    text: '#F2F6F5',
    heading: '#CFE6E1',
    caption: '#A3B3B6',
    control: '#2F5969',
    onControl: '#FFFFFF',
    selection: '#2A9D87',
    selectionFill: '#207665',
    activeTab: '#78DBC8',
    divider: '#2A3A41',
    border: '#6B7F85',
    danger: '#FF8FB0',
    dangerFill: '#42202C',
    onDanger: '#0D1416',
    warning: '#F8CF82',
    warningFill: '#3A2E14',
    infoFill: '#1D3A3C',
    blaze: '#F4691E',
    chartTop: '#24404B',
    chartBottom: '#14252C',
    frost: 'rgba(33, 54, 62, 0.72)',
    scrim: 'rgba(0, 0, 0, 0.6)',
};
