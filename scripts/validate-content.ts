import { printCoverage, printSummary, runCommand } from './content/command-line';
import { readPublishedWords } from './content/dictionary-chunks';
import { loadContent } from './content/load-content';
import { getTargetProject, withFirestore } from './content/target-project';

void runCommand(async ({ directory, project }) => {
  const publishedWords = project
    ? await withFirestore(getTargetProject(project, process.env), readPublishedWords)
    : [];
  const content = loadContent(directory, publishedWords);
  printSummary(content);
  printCoverage(content);
});
