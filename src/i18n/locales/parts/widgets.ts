export const widgetsPart = { widgets: {} } as const;
