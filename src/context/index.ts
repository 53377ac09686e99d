export * from './AppearanceProvider';
export * from './NoticeContext';
export * from './ServicesContext';
