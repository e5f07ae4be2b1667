export { expect } from '@playwright/test';

export { Account, createEmail, readBody } from './account';
export { restartApp, signIn, signUp } from './app';
export { configureAI, getAICallCounts, getApiUrl, getSignInCode, setPlan } from './devServer';
export { API_ORIGIN, test } from './fixtures';
export { createPng, LOGO_SVG, pickImage, type ImageFile } from './images';
export { captureScreen } from './screenshot';
export { findTextLayoutDefects } from './textLayout';
