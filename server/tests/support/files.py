def count_files(directory):
    return sum(path.is_file() for path in directory.rglob("*"))
