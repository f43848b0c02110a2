import type { Command } from 'commander';
import { parseText } from '../cells/parseText';
import { writeOutputFile } from '../writeOutputFile';
import { createFactoryOption, createOptionParser } from './commandOptions';
import { readFactory } from './runWithDatabase';

export function addStyleCommands(program: Command): void {
  program
    .command('style')
    .description("preview a style's image and markers")
    .command('preview')
    .description("write the style's images with their labelled markers over a coordinate grid")
    .argument('<style>', 'the style code', createOptionParser(parseText))
    .addOption(createFactoryOption())
    .option('-o, --output <file>', 'the PNG file to write (default: <style>-preview.png)')
    .action(async (styleCode: string, options: { factory: string; output?: string }) => {
      const outputPath = options.output ?? `${styleCode.replace(/[\\/:*?"<>|]/g, '_')}-preview.png`;
      const { createStylePreview } = await import('../styles/createStylePreview');
      const image = await readFactory(options.factory, (context) =>
        createStylePreview(context, styleCode),
      );
      await writeOutputFile(outputPath, [image]);
      console.log(`Wrote ${outputPath}`);
    });
}
