// Checks the iOS and Android projects as far as is possible without their SDKs. Nothing is compiled.
import { checkAutolinking, readAutolinkingConfig } from './autolinking';
import { checkAndroidProject } from './checkAndroidProject';
import { checkDataKeys } from './checkDataKeys';
import { checkModules } from './checkModules';
import { checkSharedConstants } from './checkSharedConstants';
import { checkSyntax } from './checkSyntax';
import { checkXcodeProject } from './checkXcodeProject';
import { generateSpecs } from './generateSpecs';
import { readNativeSources } from './nativeSources';
import { reportProblems } from './problems';

const sources = readNativeSources();

reportProblems('Swift, Kotlin and XML syntax', checkSyntax(sources));
reportProblems('Autolinking', checkAutolinking(readAutolinkingConfig()));
reportProblems('Codegen and module signatures', checkModules(sources, generateSpecs()));
reportProblems('Xcode targets and references', checkXcodeProject(sources));
reportProblems('Android resources, classes and paths', checkAndroidProject(sources));
reportProblems('Summary, billing and Vision keys', checkDataKeys(sources));
reportProblems('Identifiers and deep links', checkSharedConstants(sources));
