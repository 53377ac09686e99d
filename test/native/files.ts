import { XML } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import { fromRoot } from '../../scripts/paths';

export const readText = (file: string) => readFileSync(fromRoot(file), 'utf8');

export const readJson = (file: string) => JSON.parse(readText(file));

export const readXml = (file: string) => XML.parseXMLAsync(readText(file));

/** Swift, Kotlin or Groovy without its comments, so that a line commented out counts as gone. */
export const readCode = (file: string) => readText(file).replace(/\/\*[\s\S]*?\*\/|\/\/.*/g, '');
