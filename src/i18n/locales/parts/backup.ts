export const backupPart = {
  backup: {
    title: 'Backup',
    export: {
      json: 'Export JSON',
      csv: 'Export CSV',
      zip: 'Export with photos',
      running: 'Preparing the file',
      cancel: 'Cancel export',
      hint: 'JSON holds everything except photos. CSV is a list of your wishes for a spreadsheet.',
      empty: 'There are no wishes to export.',
      failed: "The file couldn't be exported. Check your free storage and try again.",
      tooLarge:
        'A backup with photos holds up to {{size}} and {{fileLimit}} files. Export JSON instead.',
      missingPhotos_one: "{{count, number}} photo wasn't found and is not in the file.",
      missingPhotos_other: "{{count, number}} photos weren't found and are not in the file.",
    },
    automatic: {
      title: 'Automatic backups',
      kinds: { daily: 'Daily', beforeReplace: 'Before Replace all' },
      hints: {
        daily: "Your data before each day's first change, without photos. The last seven are kept.",
        beforeReplace:
          'Your data and photos before an import replaced them. The last two are kept.',
      },
      deviceOnly: 'These backups stay on this device. Export a file to keep a copy somewhere else.',
      export: 'Export this backup',
      emptyTitle: 'No automatic backups yet',
      emptyMessage:
        "Once you have wishes, Brimful keeps a copy before each day's first change and before Replace all.",
      failedTitle: "Backups couldn't be listed",
      failedMessage: "This device's storage didn't respond. Your backups are untouched.",
    },
    import: {
      start: 'Import JSON, CSV or ZIP',
      fromFile: 'Import a file',
      title: 'Import preview',
      choose: 'Choose a file',
      chooseAnother: 'Choose another file',
      chooseMessage: 'Choose a Brimful backup, or a CSV file from a spreadsheet.',
      pickFailed: "The file couldn't be opened. Try again, or choose another.",
      reading: 'Reading the file',
      importing: 'Importing',
      collections: {
        wishes_one: 'Wish',
        wishes_other: 'Wishes',
        deposits_one: 'Deposit',
        deposits_other: 'Deposits',
        categories_one: 'Category',
        categories_other: 'Categories',
      },
      photoCount_one: '{{count, number}} photo',
      photoCount_other: '{{count, number}} photos',
      showAll: 'Show all',
      noWishes: 'This file has no wishes that can be imported.',
      mode: 'How to import',
      modes: { merge: 'Merge', replace: 'Replace all' },
      adds_one: 'Adds {{count, number}} wish.',
      adds_other: 'Adds {{count, number}} wishes.',
      skips_one: 'Skips {{count, number}} you already have.',
      skips_other: 'Skips {{count, number}} you already have.',
      nothingNew: 'You already have every wish in this file.',
      nothingToImport: 'Nothing new to import',
      removes_one: 'Removes your {{count, number}} wish first.',
      removes_other: 'Removes your {{count, number}} wishes first.',
      removesNothing: 'Keeps only what is in this file.',
      restoresSettings: 'Also restores settings.',
      submit_one: 'Import {{count, number}} wish',
      submit_other: 'Import {{count, number}} wishes',
      confirmReplace: 'Replace all data?',
      replaceWarning:
        'This removes {{wishes}}, {{deposits}} and {{photos}}. An automatic backup is made first.',
      replaceWarningWithoutWishes:
        "You have no wishes to lose. Your categories are replaced with the file's.",
      depositCount_one: '{{count, number}} deposit',
      depositCount_other: '{{count, number}} deposits',
      done_one: '{{count, number}} wish imported.',
      done_other: '{{count, number}} wishes imported.',
      cancelled: 'Import cancelled. Nothing was changed.',
      readOnly: {
        readFailed:
          'Nothing can be imported until your data opens. If it never does, keep a copy of this backup outside Brimful, use Delete all data in Settings, and import that copy.',
        newerVersion:
          'Your data was saved by a newer version of Brimful. Update the app before you import.',
      },
      errors: {
        photosFailed:
          "The photos couldn't be copied, so nothing was changed. Check your free storage and try again.",
        backupFailed:
          "Your current data couldn't be backed up, so nothing was changed. Check your free storage and try again.",
        saveFailed:
          "The import couldn't be saved, so nothing was changed. Check your free storage and try again.",
        dataChanged: 'Your wishes changed during the import, so it was stopped. Try again.',
      },
    },
    fileError: {
      titles: {
        invalid: "This file isn't a valid backup",
        newerVersion: 'This backup needs a newer Brimful',
        tooLarge: 'This file is too large',
        readFailed: "This file couldn't be read",
      },
      invalidFile:
        'Choose a Brimful backup, or a CSV file with a title column and one more, such as a price.',
      invalidEncoding: 'If it is a spreadsheet, save it as “CSV UTF-8” and choose that file.',
      unrelatedArchive:
        'There is no Brimful backup in it. If it is a spreadsheet, save it as “CSV UTF-8” and choose that file.',
      damagedArchive: 'The ZIP is incomplete or damaged. Copy or download it again.',
      unsupportedArchive:
        'The ZIP has a password or an unusual compression. Unpack it and zip it again without a password.',
      newerVersion: 'It was made by a later version. Update the app, then import it again.',
      fileTooLarge: 'A JSON or CSV file can be up to {{size}}.',
      archiveTooLarge:
        'A ZIP can hold up to {{size}} and {{fileLimit}} files, with a JSON backup of up to {{backupSize}}.',
      readFailed: 'Check that it is fully downloaded to this device, then choose it again.',
    },
    rowError: {
      rows_one: '{{count, number}} row will be skipped',
      rows_other: '{{count, number}} rows will be skipped',
      position: {
        row: 'Row {{rowNumber}}',
        wishes: 'Wishes, row {{rowNumber}}',
        deposits: 'Deposits, row {{rowNumber}}',
        categories: 'Categories, row {{rowNumber}}',
      },
      missingTitle: 'The title is missing.',
      invalidAmount: "“{{value}}” isn't a valid amount.",
      amountLimit: 'An amount or the saved total is over the limit of {{limit}}.',
      savedBelowZero: "Saved amount can't go below zero.",
      unsupportedCurrency: "“{{value}}” isn't a supported currency.",
      currencyMismatch: "“{{value}}” isn't in the same currency as the rest of the row.",
      invalidLink: "“{{value}}” isn't a valid web link.",
      invalidField: "The value for “{{fieldName}}” is missing or can't be read.",
      textTooLong: 'The text for “{{fieldName}}” is over {{maxLength, number}} characters.',
      duplicateId: 'An earlier row has the same ID.',
      missingWish: "Its wish isn't in the file, or is skipped.",
      unclosedQuote: 'A quotation mark is never closed.',
      shiftedCells: "The cells don't line up with the columns. Look for an extra comma.",
    },
    photoError: {
      title_one: "{{count, number}} photo can't be restored",
      title_other: "{{count, number}} photos can't be restored",
      message_one: '{{count, number}} photo is missing, damaged or over {{size}}.',
      message_other: '{{count, number}} photos are missing, damaged or over {{size}}.',
    },
    notice: {
      title: 'Check before you import',
      defaultCurrency_one: '{{count, number}} wish names no currency, so it uses {{currency}}.',
      defaultCurrency_other: '{{count, number}} wishes name no currency, so they use {{currency}}.',
      ambiguousCurrency: '“{{text}}” is read as {{currency}}.',
      ambiguousAmount: 'The amount “{{text}}” is read as {{amount}}.',
      ambiguousDate: 'The date “{{text}}” is read as {{date}}.',
      titlesShortened_one: '{{count, number}} long title is shortened and kept whole in the notes.',
      titlesShortened_other:
        '{{count, number}} long titles are shortened and kept whole in the notes.',
      totalRowSkipped: 'Row {{rowNumber}} is a total, so it is left out.',
      columnsIgnored_one: "This column isn't imported: {{names}}",
      columnsIgnored_other: "These columns aren't imported: {{names}}",
      categoryMissing_one:
        "{{count, number}} wish has a category that isn't in the file, and becomes Uncategorized.",
      categoryMissing_other:
        "{{count, number}} wishes have a category that isn't in the file, and become Uncategorized.",
      settingsIgnored: "The settings in this file can't be read, so yours stay as they are.",
    },
  },
} as const;
