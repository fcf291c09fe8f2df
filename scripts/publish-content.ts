import { printSummary, runCommand } from './content/command-line';
import { readPublishedWords } from './content/dictionary-chunks';
import { loadContent } from './content/load-content';
import { publishContent } from './content/publish-content';
import { describeProject, getTargetProject, withFirestore } from './content/target-project';

void runCommand(async ({ directory, project }) => {
  const target = getTargetProject(project, process.env);
  console.log(`Publishing ${directory} to ${describeProject(target)}.`);
  await withFirestore(target, async (firestore) => {
    const content = loadContent(directory, await readPublishedWords(firestore));
    printSummary(content);
    await publishContent(firestore, content, console.log);
  });
  console.log(`Published to ${describeProject(target)}.`);
});
